import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRequestPushPermission } from '../../lib/hooks/usePushPermission';
import { showSuccessToast } from '../../lib/toast';

/** Returns a function that confirms a publication and returns to the Open tab of My jobs. */
export function useFinishPublishing(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestPushPermission = useRequestPushPermission();

  return () => {
    showSuccessToast(t('jobForm.published'));
    navigation.dispatch(
      StackActions.popTo('Home', { screen: 'MyJobs', params: { status: 'open' } }),
    );
    requestPushPermission();
  };
}
