// The clock notes the zone that the runtime starts in.
import '@/lib/device/clock';
// A background launch mounts no routes, so the task is defined here, before the router loads.
import '@/lib/state/backgroundTask';
import '@/lib/state/openEarly';
import 'expo-router/entry';
