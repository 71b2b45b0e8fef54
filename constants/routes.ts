import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReportQuery } from '@weftwatch/domain/contracts/reports';

export type TabRoutes = {
  Floor: undefined;
  MyLooms: undefined;
  Alerts: undefined;
  Reports: undefined;
  Settings: undefined;
  ProfileTab: undefined;
};

export type Routes = {
  SignIn: { email: string } | undefined;
  Names: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  AcceptInvite: { token: string };
  CreateFactory: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LoomDetail: { loomId: string };
  LoomEntries: { loomId: string; list?: 'counts' | 'stoppages' };
  NeedsReason: undefined;
  ShiftEndCounts: { hall: string | null };
  NotSent: undefined;
  Alert: { alertId: string };

  Analytics: ReportQuery;
  ToCheck: undefined;
  Assignments: undefined;
  RunningOut: undefined;
  Profile: undefined;
  Looms: undefined;
  Shifts: undefined;
  DaysOff: undefined;
  StopReasons: undefined;
  DefectTypes: undefined;
  Users: undefined;
  Devices: undefined;
  Gateways: undefined;
  Gateway: { gatewayId: string };
  GatewayLooms: { gatewayId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
