import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import OpenProjectGate from '../components/editor/OpenProjectGate.js';
import { useStyles } from '../hooks/useStyles.js';
import EditorScreen from './EditorScreen.js';
import ExportScreen from './ExportScreen.js';
import AppSettingsScreen from './AppSettingsScreen.js';
import PreviewScreen from './PreviewScreen.js';
import ProjectListScreen from './ProjectListScreen.js';

const { Navigator, Screen } = createNativeStackNavigator();

// A back swipe would fight with panning the canvas.
const NO_BACK_SWIPE = { gestureEnabled: false };

const withOpenProject = ({ children }) => <OpenProjectGate>{children}</OpenProjectGate>;

export default function ScreenStack() {
  return (
    <NavigationContainer theme={useStyles(navigationThemeFor)} documentTitle={{ enabled: false }}>
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="Projects" component={ProjectListScreen} />
        <Screen name="Editor" component={EditorScreen} options={NO_BACK_SWIPE} />
        <Screen
          name="Preview"
          component={PreviewScreen}
          layout={withOpenProject}
          options={NO_BACK_SWIPE}
        />
        <Screen name="Export" component={ExportScreen} layout={withOpenProject} />
        <Screen name="Settings" component={AppSettingsScreen} />
      </Navigator>
    </NavigationContainer>
  );
}

const navigationThemeFor = (palette) => ({
  ...DefaultTheme,
  dark: palette.dark,
  colors: { ...DefaultTheme.colors, background: palette.page, card: palette.page },
});
