import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HomeAreaField } from '../../components/profile/HomeAreaField';
import { NameAndPhoneFields } from '../../components/profile/NameAndPhoneFields';
import { PhotoEditor } from '../../components/profile/PhotoEditor';
import { ProfileAboutSection } from '../../components/profile/ProfileAboutSection';
import { ProfileWorkSection } from '../../components/profile/ProfileWorkSection';
import { SubmitButton } from '../../components/query/SubmitButton';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { FormScreen } from '../../components/ui/FormScreen';
import { SectionCard } from '../../components/ui/SectionCard';
import { StackHeader } from '../../components/ui/StackHeader';
import { useMe, useUpdateMe } from '../../lib/hooks/useAccount';
import { useDiscardGuard } from '../../lib/hooks/useDiscardGuard';
import { useServerFieldErrors } from '../../lib/hooks/useServerFieldErrors';
import { showSuccessToast } from '../../lib/toast';
import {
  createProfileSchema,
  toMeUpdate,
  toProfileFormValues,
  type ProfileFormValues,
} from '../../lib/utils/profileForm';
import type { RootScreenProps } from '../../navigation/types';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const updateMe = useUpdateMe();
  const form = useForm<ProfileFormValues>({
    resolver: standardSchemaResolver(createProfileSchema(t)),
    defaultValues: toProfileFormValues(me),
  });
  const showFieldErrors = useServerFieldErrors(form, { homePlaceId: 'homePlace' });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  function handleSaved(): void {
    showSuccessToast(t('profile.edit.saved'));
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  function saveProfile(values: ProfileFormValues): void {
    updateMe.mutate(toMeUpdate(values), { onSuccess: handleSaved, onError: showFieldErrors });
  }

  return (
    <FormScreen
      header={<StackHeader title={t('profile.edit.title')} />}
      footer={
        <SubmitButton
          label={t('common.save')}
          mutation={updateMe}
          onPress={() => void form.handleSubmit(saveProfile)()}
        />
      }
    >
      <PhotoEditor />
      <FormProvider {...form}>
        {me.roles.includes('worker') && <ProfileWorkSection />}
        <ProfileAboutSection />
        <SectionCard icon="person" title={t('profile.edit.details')}>
          <NameAndPhoneFields />
          <HomeAreaField />
        </SectionCard>
      </FormProvider>
      <ConfirmDialog {...discardGuard.dialogProps} />
    </FormScreen>
  );
}
