/** How far one field of a row agrees with a paint. A higher value is stronger evidence. */
export const AGREEMENT = {
  different: 0,
  /** The row or the paint has no value for the field. */
  unknown: 1,
  partial: 2,
  /** Equal to a former name, another code or one side of a double name. */
  alias: 3,
  exact: 4,
};
