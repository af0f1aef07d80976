// A background launch mounts no routes, so the task is defined here, before the router loads.
import '@/lib/state/backgroundTask';
import 'expo-router/entry';
