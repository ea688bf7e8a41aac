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
 * The last week's reports, in files of one page each. The newest file is never removed, so the
 * log's id and last sequence number need no file of their own.
 */
export class ReportLog {
  /** The last sequence number given out. */
  lastSeq = 0;
  private ackedSeq = 0;
  /** The last one that the server can have got from this disk. */
  private offeredSeq = 0;
  /** The last page's reports, as far as writing them has ended. */
  private newest: Report[] = [];

  private constructor(
    private readonly disk: Disk,
    readonly id: string,
    private pages: number[],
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
      log.lastSeq = log.offeredSeq = log.newest.at(-1)?.seq ?? lastPage * PAGE_SIZE;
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

  /** The oldest reports that wait, at most one page of them. */
  async nextBatch(): Promise<Report[]> {
    const after = this.ackedSeq;
    const waiting = (report: Report): boolean => report.seq > after;
    for (const page of this.pages.filter((it) => it >= pageOf(after + 1))) {
      const reports = page === this.pages.at(-1) ? this.newest : await this.readPage(page);
      const batch = reports.filter(waiting);
      this.offeredSeq = Math.max(this.offeredSeq, ...batch.map(({ seq }) => seq));
      if (batch.length > 0) return batch;
    }
    return [];
  }

  acknowledge(seq: number): void {
    this.ackedSeq = Math.max(this.ackedSeq, seq);
  }

  /**
   * Carries on from the last number that the server has. After its database was restored that is an
   * earlier one, and what it lost is sent again. After this disk was restored it is one that was
   * never offered, and `reused` has the reports since then whose numbers the server would skip.
   */
  resume(serverSeq: number): { heardSeq: number; reused: Promise<Report[]> } {
    const heardSeq = Math.min(serverSeq, this.offeredSeq);
    this.ackedSeq = serverSeq;
    this.lastSeq = Math.max(this.lastSeq, serverSeq);
    this.offeredSeq = Math.max(this.offeredSeq, serverSeq);
    return { heardSeq, reused: this.between(heardSeq + 1, serverSeq) };
  }

  private async between(from: number, to: number): Promise<Report[]> {
    if (from > to) return [];
    const pages = this.pages.filter((page) => page >= pageOf(from) && page <= pageOf(to));
    const reports = await Promise.all(pages.map((page) => this.readPage(page)));
    return reports.flat().filter(({ seq }) => seq >= from && seq <= to);
  }

  /** Age alone removes nothing: a clock that leaps ahead would empty the log. */
  private async expire(now: number): Promise<void> {
    for (const page of this.pages.slice(0, -PAGES_PER_WEEK - 1)) {
      const last = (await this.readPage(page)).at(-1);
      if (last && now - last.at <= WEEK && this.pages.length <= MAX_PAGES) return;
      this.pages = this.pages.filter((it) => it !== page);
      void this.disk.run((storage) => storage.remove(this.nameOf(page)));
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
