import { appStorage } from '@/lib/storage/appStorage';

// The database opens while the router starts. Should that fail, the launch tries again and reports it.
appStorage.settings
  .load()
  .then(({ setupStage }) =>
    setupStage === 'done' ? appStorage.read(({ progress }) => progress.get()) : null,
  )
  .catch(() => {});
