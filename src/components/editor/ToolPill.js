import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/tokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';
import HistoryButtons from './HistoryButtons.js';

/** With `calm`, another yellow action is in view, and Export leaves the colour to it. */
export default function ToolPill({ calm, onGrid, onFrame }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();

  const tools = [
    { name: 'grid', icon: 'grid-outline', onPress: onGrid },
    { name: 'frame', icon: 'crop-outline', onPress: onFrame },
    { name: 'preview', icon: 'play-outline', onPress: () => navigation.navigate('Preview') },
    { name: 'export', icon: 'download-outline', onPress: () => navigation.navigate('Export') },
  ];

  return (
    <Card floating role="toolbar" style={styles.pill}>
      <HistoryButtons />
      {tools.map(({ name, icon, onPress }) => {
        const main = name === 'export' && !calm;
        const tone = main ? 'onHighlight' : 'ink';
        return (
          <Tappable key={name} style={[styles.tool, main && styles.main]} onPress={onPress}>
            <Icon name={icon} size={22} tone={tone} />
            <AppText kind="caption" tone={tone} maxFontSizeMultiplier={1.1}>
              {t(`tools.${name}`)}
            </AppText>
          </Tappable>
        );
      })}
    </Card>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    pill: { flexDirection: 'row', alignItems: 'center', padding: 4, borderRadius: RADIUS.pill },
    tool: { flexGrow: 1, minHeight: 50, gap: 1, borderRadius: RADIUS.field },
    main: { paddingHorizontal: 5, borderRadius: RADIUS.pill, backgroundColor: palette.highlight },
  });
