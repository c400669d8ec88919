import { UNKNOWN_MEMBER_NAME } from '@quadhop/domain/feed/byline';
import type { ReactElement } from 'react';

import { useDisplayName } from '../../hooks/use-directory';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { ListRow } from '../ui/list-row';

interface MemberRowProps {
  uid: string;
  description?: string;
  /** The button at the right. It receives the member's name. */
  action?: { label: string; onPress(name: string): void };
}

export function MemberRow({ uid, description, action }: MemberRowProps): ReactElement {
  const name = useDisplayName(uid) ?? UNKNOWN_MEMBER_NAME;
  return (
    <ListRow
      label={name}
      description={description}
      leading={<Avatar name={name} />}
      trailing={
        action && (
          <Button
            label={action.label}
            accessibilityLabel={`${action.label} ${name}`}
            variant="secondary"
            size="small"
            onPress={() => action.onPress(name)}
          />
        )
      }
    />
  );
}
