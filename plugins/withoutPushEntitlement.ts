import { withEntitlementsPlist } from 'expo/config-plugins';
import type { ExpoConfig } from 'expo/config';

/**
 * Removes the APNs entitlement that expo-notifications adds, because all notifications are local.
 * Mods run in reverse order, so app.json must list this plugin before expo-notifications.
 */
export default function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}
