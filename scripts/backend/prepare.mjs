// Installs what the server's checks need, once, before several of them start side by side.
import { devNull } from 'node:os';

import { ProcessGroup } from './process-group.mjs';
import { findOrInstallPrograms } from './programs.mjs';
import { prepareEnvironment } from './python.mjs';

const { python } = findOrInstallPrograms();
await prepareEnvironment(new ProcessGroup(devNull), python, 'requirements-dev.txt');
