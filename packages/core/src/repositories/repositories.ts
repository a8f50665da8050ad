import type { Centre, InterruptionType, Job } from '../model/catalog';
import type {
  AbsenceRepository,
  EditLogRepository,
  PhotoRepository,
  RecordRepository,
  RejectedRecordRepository,
} from './attendance-repositories';
import type {
  CalendarRepository,
  CatalogRepository,
  CompanyRepository,
  DeviceRepository,
} from './company-repositories';
import type { ClosedMonthRepository, MonthEventRepository } from './payroll-repositories';
import type {
  ChipRepository,
  EmployeeRepository,
  SessionRepository,
  UserRepository,
} from './people-repositories';
import type { RetentionRepository } from './retention-repository';
import type {
  ApprovalRequestRepository,
  AttentionReviewRepository,
  BalanceAdjustmentRepository,
} from './supervision-repositories';

/**
 * The data of one company. In a filter, an omitted field matches every row and an empty array
 * matches none. `save` upserts. A list has no defined order unless its comment states one.
 */
export interface Repositories {
  company: CompanyRepository;
  calendar: CalendarRepository;
  centres: CatalogRepository<Centre>;
  jobs: CatalogRepository<Job>;
  interruptionTypes: CatalogRepository<InterruptionType>;
  devices: DeviceRepository;
  employees: EmployeeRepository;
  chips: ChipRepository;
  users: UserRepository;
  sessions: SessionRepository;
  records: RecordRepository;
  rejectedRecords: RejectedRecordRepository;
  absences: AbsenceRepository;
  editLogs: EditLogRepository;
  photos: PhotoRepository;
  retention: RetentionRepository;
  closedMonths: ClosedMonthRepository;
  monthEvents: MonthEventRepository;
  approvalRequests: ApprovalRequestRepository;
  attentionReviews: AttentionReviewRepository;
  balanceAdjustments: BalanceAdjustmentRepository;
  /** Commits all writes of `work` or, when it throws, none. A nested call joins the outer one. */
  runInTransaction<Result>(work: (repositories: Repositories) => Promise<Result>): Promise<Result>;
}
