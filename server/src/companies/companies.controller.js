import { companyInputSchema, companySchema, SETUP_STEPS } from '@kantari/core';
import { Bind, Body, Controller, Dependencies, Post, Put } from '@nestjs/common';
import * as z from 'zod';

import { CurrentUser, RequirePermission, Responds } from '../http/decorators.js';
import { CompaniesService } from './companies.service.js';

/** @import { Company, User } from '@kantari/core' */

export const setupStepsInputSchema = z.object({
  steps: z.array(z.enum(SETUP_STEPS)).max(SETUP_STEPS.length),
});

/** Company details and the setup checklist. */
@Controller('admin/company')
@RequirePermission('administer')
@Dependencies(CompaniesService)
export class CompaniesController {
  constructor(companies) {
    this.companies = companies;
  }

  /**
   * @param {User} user
   * @param {z.infer<typeof companyInputSchema>} input
   * @returns {Promise<Company>}
   */
  @Put()
  @Responds(companySchema)
  @Bind(CurrentUser(), Body({ schema: companyInputSchema }))
  updateCompany(user, input) {
    return this.companies.updateCompany(user, input);
  }

  /**
   * @param {User} user
   * @param {{steps: string[]}} input
   * @returns {Promise<Company>}
   */
  @Post('setup-steps')
  @Responds(companySchema)
  @Bind(CurrentUser(), Body({ schema: setupStepsInputSchema }))
  addSetupSteps(user, { steps }) {
    return this.companies.addSetupSteps(user, steps);
  }
}
