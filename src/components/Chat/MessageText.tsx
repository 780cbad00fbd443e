import {Fragment} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useCommand} from '../../hooks/useCommand';
import {openExternalUrl} from '../../store/navigation/requests';
import type {ColorName} from '../../theme';
import AppText from '../shared/AppText';
import {findMessageLinks} from './messageLinks';

interface MessageTextProps {
  text: string;
  color: ColorName;
}

export default function MessageText({text, color}: MessageTextProps): React.JSX.Element {
  const opening = useCommand(openExternalUrl);
  const links = findMessageLinks(text);
  return (
    <AppText color={color}>
      {links.map(({value, href, start}, index) => (
        <Fragment key={start}>
          {text.slice(links[index - 1]?.end, start)}
          <Text role="link" onPress={() => opening.run(href)} style={styles.link}>
            {value}
          </Text>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end)}
    </AppText>
  );
}

const styles = StyleSheet.create({link: {textDecorationLine: 'underline', fontWeight: '600'}});
