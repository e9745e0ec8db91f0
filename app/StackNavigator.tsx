import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import type { StackParamList } from '@/types/navigation';

import { AboutScreen } from './about';
import { AnswerKeyScreen } from './answer-key';
import { BackupScreen } from './backup';
import { ClassDetailScreen } from './class-detail';
import { ClassEditScreen } from './class-edit';
import { DonateScreen } from './donate';
import { FeedbackScreen } from './feedback';
import { FormDetailScreen } from './form-detail';
import { FormViewerScreen } from './form-viewer';
import { ImportCsvScreen } from './import-csv';
import { ManualEntryScreen } from './manual-entry';
import { ResultDetailScreen } from './result-detail';
import { ReviewScreen } from './review';
import { ScanScreen } from './scan';
import { SchoolEditScreen } from './school-edit';
import { StudentDetailScreen } from './student-detail';
import { StudentEditScreen } from './student-edit';
import { TabNavigator } from './TabNavigator';
import { TestEditScreen } from './test-edit';
import { TestStatisticsScreen } from './test-statistics';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SchoolEdit" component={SchoolEditScreen} />
        <Stack.Screen name="ClassEdit" component={ClassEditScreen} />
        <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
        <Stack.Screen name="StudentEdit" component={StudentEditScreen} />
        <Stack.Screen name="StudentDetail" component={StudentDetailScreen} />
        <Stack.Screen name="ImportCsv" component={ImportCsvScreen} />
        <Stack.Screen name="TestEdit" component={TestEditScreen} />
        <Stack.Screen name="AnswerKey" component={AnswerKeyScreen} />
        <Stack.Screen name="TestStatistics" component={TestStatisticsScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="ResultDetail" component={ResultDetailScreen} />
        <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="FormDetail" component={FormDetailScreen} />
        <Stack.Screen name="FormViewer" component={FormViewerScreen} />
        <Stack.Screen name="Donate" component={DonateScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
