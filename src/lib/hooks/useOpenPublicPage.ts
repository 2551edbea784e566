import { useServices } from '../../context/ServicesContext';
import { useLanguage } from './useLanguage';
import { useOpenUrl } from './useOpenUrl';

export type PublicPage = 'terms' | 'privacy' | 'support' | 'delete-account';

/** Returns a function that opens one of the server's public pages in the app's language. */
export function useOpenPublicPage(): (page: PublicPage) => void {
  const { apiUrl } = useServices();
  const { language } = useLanguage();
  const openUrl = useOpenUrl();

  return (page) => openUrl(`${apiUrl}/${page}?lang=${language}`);
}
