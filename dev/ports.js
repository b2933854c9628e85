export const PROJECT_ID = 'demo-upcourt';

const SERVICE_NAMES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'websocket',
  'eventarc',
  'tasks',
];

/** Each local service listens at a fixed offset from the app's port, so one setting moves them all. */
export const getPorts = (appPort) =>
  Object.fromEntries(SERVICE_NAMES.map((serviceName, offset) => [serviceName, appPort + offset]));
