import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { canManage, canSupervise, worksLooms } from '@weftwatch/domain/permissions';

import { isTablet } from '@/components/layout/isTablet';
import type { Routes } from '@/constants/routes';
import { useAppSelector, useIsSharedDevice } from '@/services/redux/hooks';

import { AcceptInviteScreen } from '../screens/AcceptInviteScreen';
import { AlertScreen } from '../screens/AlertScreen';
import { AnalyticsScreen } from '../screens/AnalyticsScreen';
import { AssignmentsScreen } from '../screens/AssignmentsScreen';
import { BriefScreen } from '../screens/BriefScreen';
import { ChangeStyleScreen } from '../screens/ChangeStyleScreen';
import { CreateFactoryScreen } from '../screens/CreateFactoryScreen';
import { DaysOffScreen } from '../screens/DaysOffScreen';
import { DefectTypesScreen } from '../screens/DefectTypesScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { EarningsScreen } from '../screens/EarningsScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { GatewayLoomsScreen } from '../screens/GatewayLoomsScreen';
import { GatewayScreen } from '../screens/GatewayScreen';
import { GatewaysScreen } from '../screens/GatewaysScreen';
import { LoomDetailScreen } from '../screens/LoomDetailScreen';
import { LoomEntriesScreen } from '../screens/LoomEntriesScreen';
import { LoomsScreen } from '../screens/LoomsScreen';
import { MyEarningsScreen } from '../screens/MyEarningsScreen';
import { NamesScreen } from '../screens/NamesScreen';
import { NeedsReasonScreen } from '../screens/NeedsReasonScreen';
import { NotSentScreen } from '../screens/NotSentScreen';
import { PieceRatesScreen } from '../screens/PieceRatesScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { RunningOutScreen } from '../screens/RunningOutScreen';
import { ShiftEndCountsScreen } from '../screens/ShiftEndCountsScreen';
import { ShiftsScreen } from '../screens/ShiftsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { SlipScreen } from '../screens/SlipScreen';
import { StopReasonsScreen } from '../screens/StopReasonsScreen';
import { StyleReportScreen } from '../screens/StyleReportScreen';
import { StylesScreen } from '../screens/StylesScreen';
import { ToCheckScreen } from '../screens/ToCheckScreen';
import { UsersScreen } from '../screens/UsersScreen';
import { Tabs } from './Tabs';
import { useLoomsSetup } from './useLoomsSetup';

const Stack = createNativeStackNavigator<Routes>();

/** Only the screens that the person may use exist, so no link or push can lead to another. */
export const RootStack = () => {
  const { status, member } = useAppSelector((state) => state.account);
  const isShared = useIsSharedDevice();
  useLoomsSetup();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        // A phone on its side has no room for a keypad or a keyboard.
        orientation: isTablet() ? 'default' : 'portrait_up',
        // From iOS 26 on, a finger that slides along a chart would otherwise go back.
        fullScreenGestureEnabled: false,
      }}
    >
      {/* With this key, no screen outlasts the person or the role that it was opened for. */}
      <Stack.Group navigationKey={[status, member?.factoryId, member?.userId, member?.role].join()}>
        {status === 'signedOut' && isShared && (
          <Stack.Screen name="Names" component={NamesScreen} />
        )}
        {status === 'signedOut' && !isShared && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </>
        )}
        {status === 'signedIn' && !member && (
          <Stack.Screen name="CreateFactory" component={CreateFactoryScreen} />
        )}
        {member && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="LoomDetail" component={LoomDetailScreen} />
            <Stack.Screen name="LoomEntries" component={LoomEntriesScreen} />
            <Stack.Screen name="NeedsReason" component={NeedsReasonScreen} />
            <Stack.Screen name="ShiftEndCounts" component={ShiftEndCountsScreen} />
            <Stack.Screen name="NotSent" component={NotSentScreen} />
            <Stack.Screen name="Alert" component={AlertScreen} />
          </>
        )}
        {member && canSupervise(member) && (
          <>
            <Stack.Screen name="Analytics" component={AnalyticsScreen} />
            <Stack.Screen name="StyleReport" component={StyleReportScreen} />
            <Stack.Screen name="Styles" component={StylesScreen} />
            <Stack.Screen name="ChangeStyle" component={ChangeStyleScreen} />
            <Stack.Screen name="Brief" component={BriefScreen} />
            <Stack.Screen name="ToCheck" component={ToCheckScreen} />
            <Stack.Screen name="Assignments" component={AssignmentsScreen} />
            <Stack.Screen name="RunningOut" component={RunningOutScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Looms" component={LoomsScreen} />
            <Stack.Screen name="Shifts" component={ShiftsScreen} />
            <Stack.Screen name="DaysOff" component={DaysOffScreen} />
            <Stack.Screen name="StopReasons" component={StopReasonsScreen} />
            <Stack.Screen name="DefectTypes" component={DefectTypesScreen} />
            <Stack.Screen name="Users" component={UsersScreen} />
            <Stack.Screen name="Devices" component={DevicesScreen} />
            <Stack.Screen name="Gateways" component={GatewaysScreen} />
            <Stack.Screen name="Gateway" component={GatewayScreen} />
            <Stack.Screen name="GatewayLooms" component={GatewayLoomsScreen} />
          </>
        )}
        {member && canManage(member) && (
          <>
            <Stack.Screen name="Earnings" component={EarningsScreen} />
            <Stack.Screen name="Slip" component={SlipScreen} />
            <Stack.Screen name="PieceRates" component={PieceRatesScreen} />
          </>
        )}
        {member && worksLooms(member) && (
          <Stack.Screen name="MyEarnings" component={MyEarningsScreen} />
        )}
        {!isShared && (
          <Stack.Screen
            name="AcceptInvite"
            component={AcceptInviteScreen}
            getId={({ params }) => params.token}
          />
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
};
