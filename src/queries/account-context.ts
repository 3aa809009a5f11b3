import { createContext, useContext, type Context } from 'react';
import type { Plan } from '@/domain/entitlement';
import type { Settings } from '@/domain/records';
import type { LocalDay } from '@/domain/time-zones';
import type { Account } from '@/sync/account';
import type { Session } from '@/sync/session';

export const SessionContext = createContext<Session | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const SettingsContext = createContext<Settings | null>(null);
export const LocalDayContext = createContext<LocalDay | null>(null);
export const PlanContext = createContext<Plan | null>(null);

function useProvidedValue<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useSession(): Session {
  return useProvidedValue(SessionContext, 'SessionContext');
}

export function useAccount(): Account {
  return useProvidedValue(AccountContext, 'AccountContext');
}

export function useSettings(): Settings {
  return useProvidedValue(SettingsContext, 'SettingsContext');
}

/** Returns today in the account's time zone. It changes at midnight. */
export function useLocalDay(): LocalDay {
  return useProvidedValue(LocalDayContext, 'LocalDayContext');
}

export function usePlan(): Plan {
  return useProvidedValue(PlanContext, 'PlanContext');
}
