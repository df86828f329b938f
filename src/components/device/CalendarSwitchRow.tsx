import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';

import { SwitchRow } from '../SwitchRow';
import { PermissionBanner } from './PermissionBanner';

interface CalendarSwitchRowProps {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Explains a denied permission even before the user tries the switch. */
  alwaysExplainsDenial?: boolean;
}

/** A switch that turns on only with calendar permission, and explains a denial. */
export function CalendarSwitchRow({
  onChange,
  alwaysExplainsDenial,
  ...row
}: CalendarSwitchRowProps): ReactElement {
  const { permission, requestPermission } = useStore(useRuntime().calendarPermissionStore);
  const [hasRequested, setHasRequested] = useState(false);

  async function handleChange(isOn: boolean): Promise<void> {
    onChange(isOn && (await requestPermission()));
    setHasRequested(isOn);
  }

  return (
    <>
      <SwitchRow icon="sync-outline" {...row} onChange={handleChange} />
      {permission === 'denied' && (hasRequested || alwaysExplainsDenial) && (
        <PermissionBanner capability="calendar" />
      )}
    </>
  );
}
