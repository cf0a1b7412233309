import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/showToast';
import { TextButton } from '../../../components/ui/TextButton';
import { useServices } from '../../../contexts/ServicesContext';

// Yahoo! JAPAN's terms require this text unaltered, in every language, with this link.
const YAHOO_CREDIT_TEXT = 'Webサービス by Yahoo! JAPAN';
const YAHOO_CREDIT_URL = 'https://developer.yahoo.co.jp/sitemap/';

/** The credit that the server's price feed requires. Renders nothing in an app that is built without one. */
export function PriceFeedCredit() {
  const { t } = useTranslation();
  const { browser, priceFeed } = useServices();

  async function openLink() {
    try {
      await browser.openUrl(YAHOO_CREDIT_URL);
    } catch {
      showToast(t('settings.about.openLinkFailed'), { type: 'error' });
    }
  }

  return priceFeed === 'yahoo' && <TextButton role="link" title={YAHOO_CREDIT_TEXT} onPress={openLink} />;
}
