import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ExpenseRoutes } from './expenseRoutes';
import type { FinanceRoutes } from './financeRoutes';
import type { InvoiceRoutes } from './invoiceRoutes';
import type { PayRoutes } from './payRoutes';
import type { ProjectRoutes } from './projectRoutes';
import type { SyncRoutes } from './syncRoutes';
import type { SystemRoutes } from './systemRoutes';
import type { TimeRoutes } from './timeRoutes';
import type { TransferRoutes } from './transferRoutes';
import type { PeriodSelection } from '../finances';

export type TabRoutes = {
  Projects: undefined;
  Receipts: undefined;
  Invoices: undefined;
  Finances: PeriodSelection | undefined;
  Settings: undefined;
};

export type Routes = {
  /** The tabs, or the welcome screen before onboarding. */
  Home: NavigatorScreenParams<TabRoutes> | undefined;
} & ProjectRoutes &
  TimeRoutes &
  PayRoutes &
  InvoiceRoutes &
  ExpenseRoutes &
  FinanceRoutes &
  SyncRoutes &
  SystemRoutes &
  TransferRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/consistent-type-definitions, @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation through this global interface. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
