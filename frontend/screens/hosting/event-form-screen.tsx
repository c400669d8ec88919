import type { CampusEvent } from '@quadhop/domain/events/event';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { VibeChips } from '../../components/events/vibe-chips';
import { HeadlineFields } from '../../components/hosting/headline-fields';
import { HostedEventLoader } from '../../components/hosting/hosted-event-loader';
import { OptionFields } from '../../components/hosting/option-fields';
import { TimesField } from '../../components/hosting/times-field';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { FieldError } from '../../components/ui/field-error';
import { IconButton } from '../../components/ui/icon-button';
import { ScrollScreen } from '../../components/ui/screen';
import { useEventForm, type SaveResult } from '../../hooks/hosting/use-event-form';
import { useIsOnline } from '../../hooks/use-device';
import { useOverlays } from '../../hooks/use-overlays';
import type { RootScreenProps } from '../../navigation/routes';

const TEXTS = {
  create: {
    title: 'New event',
    submit: 'Publish',
    discard: 'Discard draft',
    kept: 'Draft saved',
    offline: 'Publishing needs a connection. Your draft is saved.',
  },
  edit: {
    title: 'Edit event',
    submit: 'Save changes',
    discard: 'Discard changes',
    kept: 'Changes kept as a draft, not published',
    offline: 'Saving needs a connection. Your changes are kept.',
  },
};

type ScreenProps = RootScreenProps<'EventForm'>;

function EventEditor({
  event,
  navigation,
}: Pick<ScreenProps, 'navigation'> & { event: CampusEvent | null }): ReactElement {
  const { showToast, requestConfirmation } = useOverlays();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const form = useEventForm(event, exitAfterSave);
  const { values, errors, flyerUpload, setValues } = form;
  const texts = event ? TEXTS.edit : TEXTS.create;

  const announceKeptDraft = useEffectEvent(() => form.hasStoredDraft() && showToast(texts.kept));
  useEffect(() => navigation.addListener('beforeRemove', () => announceKeptDraft()), [navigation]);

  function exitAfterSave(result: SaveResult): void {
    // The member can leave while the request is in flight.
    if (!navigation.isFocused()) return showToast('Event saved');
    if (!event) return navigation.replace('EventShare', { ...result, isJustPublished: true });
    showToast('Changes saved');
    navigation.goBack();
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    if (!(await form.submitForm())) scrollRef.current?.scrollTo({ y: 0 });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `${texts.discard}?`,
      message: event
        ? 'The form goes back to the published event.'
        : 'Everything you entered is removed.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) form.discardChanges();
  }

  return (
    <ScrollScreen
      title={texts.title}
      exit="close"
      scrollRef={scrollRef}
      action={
        form.isChanged && (
          <IconButton
            label={texts.discard}
            icon="trash-outline"
            variant="plain"
            isDisabled={form.isSaving}
            onPress={confirmDiscard}
          />
        )
      }
      footer={
        <>
          <FieldError message={errors.form} />
          <Button
            label={flyerUpload.isUploading ? 'Uploading flyer…' : texts.submit}
            isDisabled={!isOnline}
            isPending={form.isSaving || flyerUpload.isUploading}
            onPress={submitForm}
          />
        </>
      }
    >
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="Offline" detail={texts.offline} />
      )}
      {form.publishedEvent && (
        <>
          <Banner
            icon="alert-circle-outline"
            message="This draft was already published"
            detail={`Publishing it again changes “${form.publishedEvent.title}”.`}
          />
          <Button
            label="Start a new event"
            variant="secondary"
            size="small"
            onPress={form.discardChanges}
          />
        </>
      )}
      <HeadlineFields form={form} />
      <VibeChips
        role="radio"
        isInset
        selectedVibes={values.vibe ? [values.vibe] : []}
        onPress={(vibe) => setValues({ vibe })}
      />
      <TimesField
        times={values.times}
        error={errors.times}
        onChange={(times) => setValues({ times })}
      />
      <OptionFields form={form} event={event} />
    </ScrollScreen>
  );
}

/** Creates an event, or edits the one that the route names. */
export function EventFormScreen({ route, navigation }: ScreenProps): ReactElement {
  if (!route.params) return <EventEditor event={null} navigation={navigation} />;
  return (
    <HostedEventLoader eventId={route.params.eventId} title={TEXTS.edit.title} exit="close">
      {(event) => <EventEditor key={event.id} event={event} navigation={navigation} />}
    </HostedEventLoader>
  );
}
