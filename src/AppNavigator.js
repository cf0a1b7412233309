import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Icon } from './components/ui/Icon';
import { OverlayProvider, useIsOverlayOpen } from './contexts/OverlayContext';
import { CustomPartScreen } from './features/editor/screens/CustomPartScreen';
import { EditorScreen } from './features/editor/screens/EditorScreen';
import { PartDetailScreen } from './features/parts/screens/PartDetailScreen';
import { PartPickerScreen } from './features/parts/screens/PartPickerScreen';
import { PasteListScreen } from './features/pasteList/screens/PasteListScreen';
import { AboutScreen } from './features/settings/screens/AboutScreen';
import { ShareSheet } from './features/share/ShareSheet';
import { ShoppingListScreen } from './features/shopping/screens/ShoppingListScreen';
import { FillBuildScreen } from './features/suggestions/screens/FillBuildScreen';
import { SuggestionScreen } from './features/suggestions/screens/SuggestionScreen';
import { UpgradeScreen } from './features/suggestions/screens/UpgradeScreen';
import { ROUTES } from './infrastructure/routes';
import { navigationTheme, paperTheme } from './infrastructure/theme/libraryThemes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const PAPER_SETTINGS = { icon: (iconProps) => <Icon {...iconProps} /> };

// A task with a close button. These are cards, since a native modal would cover the sheets and toasts.
const TASK_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 300 };

// The back swipe of iOS would compete with the budget slider.
const SUGGESTION_OPTIONS = { ...TASK_OPTIONS, gestureEnabled: false };

// The sheet is a prop, since a feature does not import another.
function EditorRoute(screenProps) {
  return <EditorScreen {...screenProps} ShareSheet={ShareSheet} />;
}

function StackNavigator() {
  const isOverlayOpen = useIsOverlayOpen();

  return (
    <View aria-hidden={isOverlayOpen} collapsable={false} style={styles.navigator}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        <Stack.Screen name={ROUTES.partDetail} component={PartDetailScreen} />
        <Stack.Screen name={ROUTES.partPicker} component={PartPickerScreen} options={TASK_OPTIONS} />
        <Stack.Screen name={ROUTES.customPart} component={CustomPartScreen} options={TASK_OPTIONS} />
        <Stack.Screen name={ROUTES.editor} component={EditorRoute} />
        <Stack.Screen name={ROUTES.suggestion} component={SuggestionScreen} options={SUGGESTION_OPTIONS} />
        <Stack.Screen name={ROUTES.fillBuild} component={FillBuildScreen} options={SUGGESTION_OPTIONS} />
        <Stack.Screen name={ROUTES.upgrade} component={UpgradeScreen} options={SUGGESTION_OPTIONS} />
        <Stack.Screen name={ROUTES.shoppingList} component={ShoppingListScreen} />
        <Stack.Screen name={ROUTES.pasteList} component={PasteListScreen} options={TASK_OPTIONS} />
        <Stack.Screen name={ROUTES.about} component={AboutScreen} />
      </Stack.Navigator>
    </View>
  );
}

// PaperProvider hosts the sheets and dialogs. It is inside NavigationContainer so that their content can navigate.
export function AppNavigator() {
  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayProvider>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <StackNavigator />
        </PaperProvider>
      </OverlayProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  navigator: { flex: 1 },
});
