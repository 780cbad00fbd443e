import {StyleSheet, View} from 'react-native';
import {useQuery} from '../../hooks/useQuery';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import QueryStatus from '../shared/QueryStatus';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';

export default function LegalDocumentScreen({
  route,
}: ScreenProps<'LegalDocument'>): React.JSX.Element {
  const {t} = useTranslation();
  const {documentId} = route.params;
  const query = useQuery(api.getLegalDocument, {documentId});
  return (
    <Screen
      surface="card"
      isScrollable
      header={<StackHeader title={t(`about.documents.${documentId}`)} />}>
      <QueryStatus query={query} />
      {query.result?.sections.map(({heading, paragraphs}) => (
        // Focusable sections let a hardware keyboard scroll a page that has no controls.
        <View key={heading} tabIndex={0} style={styles.section}>
          <AppText role="heading" variant="cardTitle">
            {heading}
          </AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md},
});
