// Declared so that the project type-checks before `npm run build:licenses` has run.
declare module '*/licenses.json' {
  const licenseList: import('@/types/licenses').LicenseList;
  export default licenseList;
}
