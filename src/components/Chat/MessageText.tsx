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
    <AppText color={color}>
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

const styles = StyleSheet.create({link: {textDecorationLine: 'underline', fontWeight: '600'}});
