import expo from 'eslint-config-expo/flat.js';

export default [{ ignores: ['**/dist/', '**/.expo/'] }, ...expo];
