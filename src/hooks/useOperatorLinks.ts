import { openURL } from 'expo-linking';

import { useToast } from '../context/ToastContext';
import type { Offer } from '../domain/models';
import { useOfferQuery } from './useBilling';

/** Opens the operator's terms, privacy policy and support address. */
export function useOperatorLinks() {
  const { data: offer, refresh } = useOfferQuery();
  const { showToast } = useToast();

  function openLink(getUrl: (offer: Offer) => string, getAddress = getUrl) {
    if (!offer) {
      void refresh();
      showToast({ kind: 'information', message: 'Connect to open this page, then try again.' });
      return;
    }
    openURL(getUrl(offer)).catch(() =>
      showToast({ kind: 'error', message: `No app on this phone can open ${getAddress(offer)}.` }),
    );
  }

  return {
    supportEmail: offer?.supportEmail,
    openTerms: () => openLink(({ termsUrl }) => termsUrl),
    openPrivacy: () => openLink(({ privacyUrl }) => privacyUrl),
    openSupport: () =>
      openLink(
        ({ supportEmail }) => `mailto:${supportEmail}`,
        ({ supportEmail }) => supportEmail,
      ),
  };
}
