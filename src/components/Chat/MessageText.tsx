import {splitLinks} from '@nowish/contract';
import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useCommand} from '../../hooks/useCommand';
import {openExternalUrl} from '../../store/navigation/requests';
import type {ColorName} from '../../theme';
import AppText from '../shared/AppText';

interface MessageTextProps {
  text: string;
  color: ColorName;
}

/** One to three emoji, each a flag or pictographs that zero-width joiners connect. */
const EMOJI_ONLY_PATTERN =
  /^(?:\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\ufe0f|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic})*){1,3}$/u;

function MessageLink({text, url}: {text: string; url: string}): React.JSX.Element {
  const openUrl = useCommand(openExternalUrl);
  return (
    <Text role="link" onPress={() => openUrl.run(url)} style={styles.link}>
      {text}
    </Text>
  );
}

export default memo(function MessageText({text, color}: MessageTextProps): React.JSX.Element {
  return (
    <AppText color={color} style={EMOJI_ONLY_PATTERN.test(text) && styles.emoji}>
      {splitLinks(text).map((segment, index) =>
        segment.url ? (
          <MessageLink key={index} text={segment.text} url={segment.url} />
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
});

const styles = StyleSheet.create({
  emoji: {fontSize: 32, lineHeight: 40},
  link: {textDecorationLine: 'underline', fontWeight: '600'},
});
