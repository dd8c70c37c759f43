export interface PackageLicense {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** The copyright lines of the package's licence files. */
  copyright: string;
  /** Indexes into `LicenseList.texts`. Empty when the package ships no licence file. */
  textIndexes: number[];
}

export interface LicenseList {
  packages: PackageLicense[];
  /** Each distinct licence text, without its copyright lines. */
  texts: string[];
}
