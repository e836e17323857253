// The package ships TypeScript source that fails this project's strict checks. Importing it from
// JavaScript keeps that source out of the type check; toastify.d.ts types the part that is used.
export { default as ToastManager, Toast } from 'toastify-react-native';
