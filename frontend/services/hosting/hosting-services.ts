export type HostingServices = object;
