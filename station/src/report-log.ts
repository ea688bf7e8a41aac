import { randomUUID } from 'node:crypto';
import { MAX_REPORTS_PER_MESSAGE, reportSchema, type Report } from '@roomtide/core/contract';
import { MINUTE, WEEK } from '@roomtide/core/time';
import type { Disk } from './disk';
import { parseJson } from './json';

const PAGE_SIZE = MAX_REPORTS_PER_MESSAGE;
const PAGE_NAME = /^reports-([\da-f-]{36})-(\d+)\.jsonl$/;
const PAGES_PER_WEEK = WEEK / MINUTE / PAGE_SIZE;
/** Keeps a flapping contact from filling the disk. */
const MAX_PAGES = 5 * PAGES_PER_WEEK;

const pageOf = (seq: number): number => Math.floor((seq - 1) / PAGE_SIZE);

/**
 * The reports that the server may not have yet, in files of one message each. The newest file is
 * never removed, so the log's id and last sequence number need no file of their own.
 */
export class ReportLog {
  /** The last sequence number given out. */
  lastSeq = 0;
  private ackedSeq = 0;
  /** The last page's reports, as far as writing them has ended. */
  private newest: Report[] = [];

  private constructor(
    private readonly disk: Disk,
    readonly id: string,
    private readonly pages: number[],
  ) {}

  static async open(disk: Disk): Promise<ReportLog> {
    const names = (await disk.run((storage) => storage.names())) ?? [];
    const files = names.map((name) => PAGE_NAME.exec(name)).filter((match) => match !== null);
    const id = files[0]?.[1] ?? randomUUID();
    const pages = files.filter((file) => file[1] === id).map((file) => Number(file[2]));
    pages.sort((a, b) => a - b);

    const log = new ReportLog(disk, id, pages);
    const lastPage = pages.at(-1);
    if (lastPage !== undefined) {
      log.newest = await log.readPage(lastPage);
      log.lastSeq = log.newest.at(-1)?.seq ?? lastPage * PAGE_SIZE;
    }
    return log;
  }

  get lastReport(): Report | undefined {
    return this.newest.at(-1);
  }

  get drained(): boolean {
    return this.ackedSeq >= this.lastSeq;
  }

  holds(seq: number): boolean {
    return seq <= this.lastSeq && this.pages.includes(pageOf(seq));
  }

  async append(content: Omit<Report, 'seq'>): Promise<void> {
    const report = { seq: ++this.lastSeq, ...content };
    const page = pageOf(report.seq);
    // The line break leads, so that a line torn by a power cut cannot swallow the next one.
    const line = `\n${JSON.stringify(report)}`;
    await this.disk.run((storage) => storage.append(this.nameOf(page), line));

    if (page === this.pages.at(-1)) {
      this.newest.push(report);
    } else {
      this.pages.push(page);
      this.newest = [report];
      await this.expire(report.at);
    }
  }

  /** The oldest reports that wait, at most one message of them. */
  async nextBatch(): Promise<Report[]> {
    const waiting = (report: Report): boolean => report.seq > this.ackedSeq;
    for (let page = this.oldestFullPage; page !== undefined; page = this.oldestFullPage) {
      const reports = (await this.readPage(page)).filter(waiting);
      if (reports.length > 0) return reports;
      this.removeBefore(page + 1);
    }
    return this.newest.filter(waiting);
  }

  acknowledge(seq: number): void {
    this.ackedSeq = Math.max(this.ackedSeq, seq);
    // A disk restored from a backup is behind the server, which would skip the reused numbers.
    this.lastSeq = Math.max(this.lastSeq, seq);
    this.removeBefore(pageOf(seq + 1));
  }

  private get oldestFullPage(): number | undefined {
    return this.pages.length > 1 ? this.pages[0] : undefined;
  }

  /** Age alone removes nothing: a clock that leaps ahead would empty the log. */
  private async expire(now: number): Promise<void> {
    for (const page of this.pages.slice(0, -PAGES_PER_WEEK - 1)) {
      const last = (await this.readPage(page)).at(-1);
      if (last && now - last.at <= WEEK && this.pages.length <= MAX_PAGES) return;
      this.removeBefore(page + 1);
    }
  }

  private removeBefore(firstKept: number): void {
    while (this.oldestFullPage !== undefined && this.oldestFullPage < firstKept) {
      const name = this.nameOf(this.oldestFullPage);
      this.pages.shift();
      void this.disk.run((storage) => storage.remove(name));
    }
  }

  private async readPage(page: number): Promise<Report[]> {
    const text = (await this.disk.run((storage) => storage.read(this.nameOf(page)))) ?? '';
    return text.split('\n').flatMap((line) => parseJson(reportSchema, line) ?? []);
  }

  private nameOf(page: number): string {
    return `reports-${this.id}-${page}.jsonl`;
  }
}
