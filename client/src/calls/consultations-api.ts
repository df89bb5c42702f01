import {
  type Consultation,
  consultationSchema,
  type ConsultationsFilter,
  type ConsultNote,
  type ConsultRequest,
  type Exit,
  type PetBrief,
  petBriefSchema,
} from "@senior-pet-care/core";
import type { AxiosInstance } from "axios";

export interface ConsultationsApi {
  create(request: ConsultRequest): Promise<Consultation>;
  accept(id: string, standbyId?: string): Promise<Consultation>;
  exit(id: string, exit: Exit, at?: string): Promise<Consultation>;
  get(id: string): Promise<Consultation>;
  /** Newest first. */
  list(filter?: ConsultationsFilter): Promise<Consultation[]>;
  brief(id: string): Promise<PetBrief>;
  writeNote(id: string, note: ConsultNote): Promise<Consultation>;
  pass(id: string): Promise<void>;
  handBack(id: string, reason: string): Promise<Consultation>;
  refer(id: string): Promise<Consultation>;
}

export function createConsultationsApi(http: Pick<AxiosInstance, "get" | "post">): ConsultationsApi {
  const get = async (path: string, params?: object): Promise<unknown> =>
    (await http.get<unknown>(`/consultations${path}`, { params })).data;
  const post = async (path: string, body: object): Promise<Consultation> =>
    consultationSchema.parse((await http.post<unknown>(`/consultations${path}`, body)).data);

  return {
    create: (request) => post("", request),
    accept: (id, standbyId) => post(`/${id}/accept`, { standbyId }),
    exit: (id, exit, at) => post(`/${id}/${exit}`, { at }),
    get: async (id) => consultationSchema.parse(await get(`/${id}`)),
    list: async (filter) => consultationSchema.array().parse(await get("", filter)),
    brief: async (id) => petBriefSchema.parse(await get(`/${id}/brief`)),
    writeNote: (id, note) => post(`/${id}/note`, note),
    pass: async (id) => void (await http.post(`/consultations/${id}/pass`, {})),
    handBack: (id, reason) => post(`/${id}/hand-back`, { reason }),
    refer: (id) => post(`/${id}/refer`, {}),
  };
}
