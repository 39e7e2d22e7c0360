import { inspect } from 'node:util';
import { StartupError } from '../config.ts';
import type { AppContext } from '../context.ts';
import { HttpError, parseInput } from '../http/errors.ts';
import { suspendAccount, unsuspendAccount } from '../modules/account/account.service.ts';
import { handleClaimSchema } from '../modules/me/me.schemas.ts';
import {
  dismissReports,
  listOpenReports,
  removeSubject,
  type OpenReport,
} from '../modules/reports/moderation.service.ts';
import { reportSubjectSchema, type ReportSubject } from '../modules/reports/reports.schemas.ts';

const USAGE = `Usage: npm run moderate -- <command>
  list                  List the open reports, the most reported subject first
  dismiss <type> <id>   Close the reports about a record
  remove <type> <id>    Delete a record with its media, and close its reports
  suspend <handle>      Sign an account out, refuse its sign-ins and hide its profile
  unsuspend <handle>    Lift a suspension
Types: ${reportSubjectSchema.shape.subjectType.options.join(', ')}`;

function parseSubject([subjectType, subjectId]: string[]): ReportSubject {
  return parseInput(reportSubjectSchema, { subjectType, subjectId });
}

function parseHandle([handle]: string[]): string {
  return parseInput(handleClaimSchema, { handle }).handle;
}

function formatReport(report: OpenReport): string {
  return [
    `${report.subjectType} ${report.subjectId} of @${report.ownerHandle}`,
    `reports: ${report.reportCount} (${report.reasons.join(', ')}) since ${report.firstReportedAt}`,
    // inspect escapes control characters, so that a user's text cannot operate the terminal.
    `text: ${inspect(report.text, { breakLength: Infinity })}`,
    ...report.mediaUrls.map(url => `media: ${url}`),
  ].join('\n  ');
}

async function runCommand(context: AppContext, [name, ...operands]: string[]): Promise<string> {
  switch (name) {
    case 'list':
      return (await listOpenReports(context)).map(formatReport).join('\n\n') || 'No open reports.';
    case 'dismiss':
      await dismissReports(context, parseSubject(operands));
      return 'Reports closed.';
    case 'remove':
      await removeSubject(context, parseSubject(operands));
      return 'Record removed.';
    case 'suspend':
      await suspendAccount(context, parseHandle(operands));
      return 'Account suspended.';
    case 'unsuspend':
      await unsuspendAccount(context, parseHandle(operands));
      return 'Suspension lifted.';
    default:
      throw new StartupError(USAGE);
  }
}

/** Returns the command's output. Throws a StartupError for arguments that the operator must correct. */
export async function runModerationCommand(context: AppContext, args: string[]): Promise<string> {
  try {
    return await runCommand(context, args);
  } catch (error) {
    throw error instanceof HttpError ? new StartupError(error.message) : error;
  }
}
