import {
  removeCompanyLogo,
  setCompanyLogo,
  updateCompany,
} from './companyWrites';
import {deactivateOperator} from './deactivateOperator';
import {
  createOperator,
  reactivateOperator,
  updateOperator,
} from './operatorWrites';
import {
  createPermissionGroup,
  updatePermissionGroup,
} from './permissionGroupWrites';

export const adminWrites = [
  updateCompany,
  setCompanyLogo,
  removeCompanyLogo,
  createOperator,
  updateOperator,
  deactivateOperator,
  reactivateOperator,
  createPermissionGroup,
  updatePermissionGroup,
] as const;
