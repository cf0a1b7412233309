import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectLanguage } from '../../../../redux/settings/selectors';
import { languageChanged } from '../../../../redux/settings/settingsSlice';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_OPTIONS = [
  { value: 'ja', title: '日本語' },
  { value: 'en', title: 'English' },
];

export function LanguageControl() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);

  return (
    <SegmentedControl
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(value) => dispatch(languageChanged(value))}
    />
  );
}
