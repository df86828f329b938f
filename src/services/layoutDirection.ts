import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export interface LayoutDirection {
  /** Constant until the app reloads. */
  isRtl: boolean;
  /** Stores the direction for all later launches, and reloads the app. All state in memory is lost. */
  reloadWithDirection(isRtl: boolean): Promise<void>;
}

export function createLayoutDirection(): LayoutDirection {
  return {
    isRtl: I18nManager.isRTL,
    reloadWithDirection(isRtl) {
      // Without `allowRTL(false)`, a right-to-left device language would mirror every app language.
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
      return reloadAppAsync('Layout direction changed');
    },
  };
}
