import { IS_OWN_INSTALL } from './installPackages.js';

// npm runs this to pack the project or install it from git, and after any install. Our own commands
// install first and then build only what they need.
if (!IS_OWN_INSTALL) await import('./build.js');
