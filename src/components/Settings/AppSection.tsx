import {faCircleHalfStroke} from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {LANGUAGES, type Language} from '@nowish/contract';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectPreferences} from '../../store/preferences/selectors';
import {preferencesChanged} from '../../store/preferences/slice';
import {THEME_PREFERENCES} from '../../types/ColorScheme';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import SectionLabel from '../shared/SectionLabel';
import ChoiceRow from './ChoiceRow';

// Endonyms are the same in every translation, so that users can always find their language.
const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', es: 'Español', pt: 'Português'};
const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

export default function AppSection(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  return (
    <>
      <SectionLabel label={t('settings.app')} />
      <ListGroup>
        <ChoiceRow
          icon={faCircleHalfStroke}
          title={t('settings.theme')}
          values={THEME_PREFERENCES}
          selectedValue={preferences.theme}
          getLabel={theme => t(`settings.themes.${theme}`)}
          onChange={theme => dispatch(preferencesChanged({theme}))}
        />
        <ChoiceRow
          icon={faGlobe}
          title={t('settings.language')}
          values={LANGUAGE_PREFERENCES}
          selectedValue={preferences.language}
          getLabel={language =>
            language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language]
          }
          onChange={language => dispatch(preferencesChanged({language}))}
        />
        <ListRow
          icon={faCircleInfo}
          title={t('settings.about')}
          subtitle={t('settings.aboutHint')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </>
  );
}
