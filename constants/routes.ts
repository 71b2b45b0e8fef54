import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EarningsQuery } from '@weftwatch/domain/contracts/earnings';
import type { ReportQuery } from '@weftwatch/domain/contracts/reports';
import type { RunName } from '@weftwatch/domain/contracts/shifts';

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
  /** With `run` or `range`, it opens on the shift that its reader came from. */
  LoomDetail: { loomId: string; run?: RunName; range?: ReportQuery };
  LoomEntries: { loomId: string; list?: 'counts' | 'stoppages' | 'beams' | 'repairs' };
  NeedsReason: undefined;
  ShiftEndCounts: { hall: string | null };
  NotSent: undefined;
  Alert: { alertId: string };

  Analytics: ReportQuery;
  Brief: RunName;
  StyleReport: ReportQuery;
  Earnings: undefined;
  Slip: Required<EarningsQuery>;
  MyEarnings: undefined;
  PieceRates: undefined;
  Styles: undefined;
  ChangeStyle: { loomId?: string };
  ToCheck: undefined;
  Assignments: RunName | undefined;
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
