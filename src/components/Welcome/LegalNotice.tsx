import type {LegalDocumentId} from '@nowish/contract';
import {Trans} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import AppText from '../shared/AppText';

export default function LegalNotice(): React.JSX.Element {
  const navigation = useAppNavigation();
  const renderLink = (documentId: LegalDocumentId): React.JSX.Element => (
    <AppText
      role="link"
      variant="caption"
      color="accentText"
      style={styles.link}
      onPress={() => navigation.navigate('LegalDocument', {documentId})}
    />
  );
  return (
    <AppText variant="caption" isCentered style={styles.notice}>
      <Trans
        i18nKey="welcome.legalNotice"
        components={{terms: renderLink('terms'), privacy: renderLink('privacy')}}
      />
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: {maxWidth: 310, alignSelf: 'center'},
  link: {fontWeight: '700'},
});
