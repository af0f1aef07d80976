import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Notifications are local, so the push entitlement that expo-notifications adds has no use. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
