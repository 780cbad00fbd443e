import {faCity} from '@fortawesome/free-solid-svg-icons/faCity';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faIcons} from '@fortawesome/free-solid-svg-icons/faIcons';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faMap} from '@fortawesome/free-solid-svg-icons/faMap';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {LEGAL_DOCUMENT_IDS} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useCommand} from '../../hooks/useCommand';
import {useQuery} from '../../hooks/useQuery';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {usePlatform} from '../../platform/PlatformContext';
import {api} from '../../store/requests/api';
import {openExternalUrl} from '../../store/navigation/requests';
import {noticeShown} from '../../store/notices/slice';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import QueryStatus from '../shared/QueryStatus';
import Screen from '../shared/Screen';
import SectionLabel from '../shared/SectionLabel';
import StackHeader from '../shared/StackHeader';
import Wordmark from '../Welcome/Wordmark';

const DOCUMENT_ICONS = {terms: faFileLines, privacy: faLock, safety: faShieldHalved};

const CREDITS = [
  {id: 'geoNames', name: 'GeoNames', icon: faCity, url: 'https://www.geonames.org'},
  {
    id: 'openStreetMap',
    name: 'OpenStreetMap',
    icon: faMap,
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    id: 'fontAwesome',
    name: 'Font Awesome Free',
    icon: faIcons,
    url: 'https://fontawesome.com/license/free',
  },
] as const;

export default function AboutScreen({navigation}: ScreenProps<'About'>): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {config} = usePlatform();
  const openUrlCommand = useCommand(openExternalUrl, {scope: 'about', failureDisplay: 'inline'});
  const operatorQuery = useQuery(api.getOperator, undefined);
  const operator = operatorQuery.result;

  function openUrl(url: string): void {
    openUrlCommand.run(url, {
      onFailure: () => dispatch(noticeShown({message: t('about.cannotOpen')})),
    });
  }

  return (
    <Screen isScrollable header={<StackHeader title={t('about.title')} />}>
      <View style={styles.identity}>
        <Wordmark />
        <AppText variant="secondary" isCentered>
          {t('about.version', {version: config.appVersion})}
        </AppText>
      </View>
      <SectionLabel label={t('about.support')} />
      <ListGroup>
        {operator ? (
          <ListRow
            icon={faEnvelope}
            title={t('about.contact', {name: operator.name})}
            subtitle={operator.supportEmail}
            onPress={() => openUrl(`mailto:${operator.supportEmail}`)}
          />
        ) : (
          <QueryStatus query={operatorQuery} rowCount={1} />
        )}
      </ListGroup>
      <SectionLabel label={t('about.legal')} />
      <ListGroup>
        {LEGAL_DOCUMENT_IDS.map(documentId => (
          <ListRow
            key={documentId}
            icon={DOCUMENT_ICONS[documentId]}
            title={t(`about.documents.${documentId}`)}
            onPress={() => navigation.navigate('LegalDocument', {documentId})}
          />
        ))}
      </ListGroup>
      <SectionLabel label={t('about.credits')} />
      <ListGroup>
        {CREDITS.map(({id, name, icon, url}) => (
          <ListRow
            key={id}
            role="link"
            icon={icon}
            title={name}
            subtitle={t(`about.creditDescriptions.${id}`)}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({identity: {gap: SPACING.sm, paddingTop: SPACING.gutter}});
