import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useCommand} from '../../hooks/useCommand';
import {useQuery} from '../../hooks/useQuery';
import {useTranslation} from '../../hooks/useTranslation';
import {usePlatform} from '../../platform/PlatformContext';
import {shareText} from '../../store/planDetail/requests';
import type {Request} from '../../store/requests/createRequest';
import {RADII, SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import ButtonRow from '../shared/ButtonRow';
import Card from '../shared/Card';
import FailureNotice from '../shared/FailureNotice';
import Icon from '../shared/Icon';
import Placeholder from '../shared/Placeholder';
import PlaceholderGroup from '../shared/PlaceholderGroup';
import QrCode from '../shared/QrCode';
import LinkReset from './LinkReset';

export interface InvitationLinkProps<Args> {
  /** The picture, name and description of the plan or group. */
  leading: React.ReactNode;
  title: string;
  subtitle: string;
  /** What a holder of the link can do. The default is to join. */
  hint?: string;
  args: NoInfer<Args>;
  linkRequest: Request<Args, {url: string}>;
  /** Defined for the host or the owner. */
  resetRequest?: Request<Args, void>;
  formatMessage: (url: string) => string;
}

const MAX_CODE_SIZE = 244;
/** Keeps Copy and Share in view on a short phone. */
const MAX_CODE_HEIGHT_FRACTION = 0.29;

export default function InvitationLink<Args>({
  leading,
  title,
  subtitle,
  hint,
  args,
  linkRequest,
  resetRequest,
  formatMessage,
}: InvitationLinkProps<Args>): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {shareGateway} = usePlatform();
  const codeSize = Math.min(MAX_CODE_SIZE, useWindowDimensions().height * MAX_CODE_HEIGHT_FRACTION);
  const link = useQuery(linkRequest, args);
  const share = useCommand(shareText, {failureDisplay: 'inline'});
  const [copiedUrl, setCopiedUrl] = useState<string>();
  // A cached URL may have been reset.
  const url = link.failure || link.isFetching ? undefined : link.result?.url;
  const isCopied = url !== undefined && url === copiedUrl;
  useAnnouncement(isCopied ? t('invite.copied') : null);

  function copyUrl(): void {
    if (url) shareGateway.copyText(url);
    setCopiedUrl(url);
  }

  return (
    <>
      <View style={styles.summary}>
        {leading}
        <View style={styles.text}>
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
      </View>
      <FailureNotice failure={link.failure} onRetry={link.refetch} />
      {!link.failure && (
        <>
          <Card isPadded={false} style={styles.code}>
            {url ? (
              <QrCode value={url} label={t('invite.qrCode')} size={codeSize} />
            ) : (
              <PlaceholderGroup>
                <Placeholder width={codeSize} height={codeSize} radius={0} />
              </PlaceholderGroup>
            )}
          </Card>
          <View>
            <AppText variant="row" isCentered>
              {t('invite.scan')}
            </AppText>
            <AppText variant="secondary" isCentered>
              {hint ?? t('invite.joinHint')}
            </AppText>
          </View>
          <View style={styles.url}>
            <Icon icon={faLink} size={14} color="secondary" />
            <AppText
              variant="secondary"
              color="text"
              selectable
              numberOfLines={1}
              style={styles.text}>
              {url?.replace('https://', '')}
            </AppText>
          </View>
        </>
      )}
      <FailureNotice failure={share.failure} onRetry={() => url && share.run(formatMessage(url))} />
      <ButtonRow>
        <Button
          label={t(isCopied ? 'invite.copied' : 'invite.copy')}
          icon={isCopied ? faCheck : faCopy}
          variant="outlined"
          isDisabled={!url}
          onPress={copyUrl}
        />
        <Button
          label={t('planShare.share')}
          icon={faArrowUpFromBracket}
          isDisabled={!url}
          onPress={() => url && share.run(formatMessage(url))}
        />
      </ButtonRow>
      {resetRequest && <LinkReset request={resetRequest} args={args} onReset={link.refetch} />}
    </>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
    text: {flex: 1},
    code: {alignSelf: 'center'},
    url: {
      minHeight: SIZES.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.field,
      borderWidth: SIZES.hairline,
      borderColor: colors.border,
      backgroundColor: colors.input,
    },
  });
