import { MAX_TITLE_LENGTH } from '@quadhop/domain/events/event';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventForm } from '../../hooks/hosting/use-event-form';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { FieldError } from '../ui/field-error';
import { BareInput } from '../ui/text-field';
import { FlyerError, FlyerField } from './flyer-field';

/** A longer title is set smaller, so that it stays beside the flyer. */
const MAX_LARGE_TITLE_LENGTH = 36;
const MAX_TITLE_SCALE = 1.4;

/** The flyer, the title and the description. */
export function HeadlineFields({ form }: { form: EventForm }): ReactElement {
  const { values, errors, flyerUpload, setValues, removeFlyer } = form;
  return (
    <>
      <View style={styles.row}>
        <FlyerField url={values.flyer?.thumbnailUrl} upload={flyerUpload} onRemove={removeFlyer} />
        <View style={styles.text}>
          <BareInput
            label="Title"
            placeholder="Event title"
            variant={values.title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
            value={values.title}
            onChangeText={(title) => setValues({ title: title.replace(/[\r\n]+/g, ' ') })}
            maxLength={MAX_TITLE_LENGTH}
            autoFocus={values.title === ''}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            multiline
            scrollEnabled={false}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            style={styles.title}
          />
          <FieldError message={errors.title} />
          <BareInput
            label="Description"
            placeholder="Add a description"
            value={values.description}
            onChangeText={(description) => setValues({ description })}
            multiline
            style={styles.description}
          />
        </View>
      </View>
      <FieldError message={errors.description} />
      <FieldError message={errors.flyer} />
      <FlyerError upload={flyerUpload} onRemove={removeFlyer} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs },
  title: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  description: { minHeight: MIN_TOUCH_SIZE, maxHeight: 210 },
});
