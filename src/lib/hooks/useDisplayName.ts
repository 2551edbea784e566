import { useTranslation } from 'react-i18next';

/** Returns a function that gives a user's name, or "Former user" for a deleted account. */
export function useDisplayName(): (user: { displayName: string; isDeleted: boolean }) => string {
  const { t } = useTranslation();
  return (user) => (user.isDeleted ? t('common.formerUser') : user.displayName);
}
