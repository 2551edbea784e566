import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '../query/SubmitButton';
import { Banner } from '../ui/Banner';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormScreen } from '../ui/FormScreen';
import { StackHeader } from '../ui/StackHeader';
import { ArrivalSection } from './ArrivalSection';
import { DefaultAddressNote } from './DefaultAddressNote';
import { InviteesSection } from './InviteesSection';
import { LocationSection } from './LocationSection';
import { PaySection } from './PaySection';
import { ScheduleSection } from './ScheduleSection';
import { TextSection } from './TextSection';
import { useJobForm, type JobFormOptions } from './useJobForm';

interface JobFormProps extends JobFormOptions {
  notice?: string;
}

export function JobForm({ notice, ...options }: JobFormProps): ReactElement {
  const { t } = useTranslation();
  const { mode, initialValues, category, invitees = [], mutation } = options;
  const {
    control,
    scrolling,
    discardDialogProps,
    focusAddress,
    handleAddressChange,
    handleSubmit,
  } = useJobForm(options);
  const { scrollRef, recordSectionOffset, scrollToSection } = scrolling;
  const inviteeCount = useWatch({ control, name: 'invitedWorkerIds' }).length;

  function getSubmitLabel(): string {
    if (mode === 'edit') return t('jobForm.saveChanges');
    return inviteeCount > 0
      ? t('jobForm.publishAndInvite', { inviteeCount })
      : t('jobForm.publish');
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={<StackHeader title={t(`jobForm.headers.${mode}`)} />}
      footer={
        <>
          {mode !== 'edit' && (
            <DefaultAddressNote
              control={control}
              defaultAddress={initialValues.address}
              onChangePress={() => scrollToSection('location')}
            />
          )}
          <SubmitButton label={getSubmitLabel()} mutation={mutation} onPress={handleSubmit} />
        </>
      }
    >
      {notice !== undefined && <Banner tone="primary" message={notice} />}
      <View onLayout={(event) => recordSectionOffset('text', event)}>
        <TextSection control={control} category={category} />
      </View>
      {invitees.length > 0 && <InviteesSection control={control} invitees={invitees} />}
      <View onLayout={(event) => recordSectionOffset('schedule', event)}>
        <ScheduleSection control={control} />
      </View>
      <View onLayout={(event) => recordSectionOffset('pay', event)}>
        <PaySection
          control={control}
          onNext={initialValues.address === '' ? focusAddress : undefined}
        />
      </View>
      <View onLayout={(event) => recordSectionOffset('location', event)}>
        <LocationSection control={control} onAddressChange={handleAddressChange} />
      </View>
      <View onLayout={(event) => recordSectionOffset('arrival', event)}>
        <ArrivalSection control={control} />
      </View>
      <ConfirmDialog {...discardDialogProps} />
    </FormScreen>
  );
}
