import { type Sensor, type SensorRequest, sensorSchema } from '@domain';

import { type Answer, type Client, idempotent } from './client';

export const putSensor = (client: Client, key: string, id: string, data: SensorRequest): Promise<Answer<Sensor>> =>
  client({ method: 'put', url: `/sensors/${id}`, data, ...idempotent(key) }, sensorSchema);

export const deleteSensor = (client: Client, key: string, id: string): Promise<Answer<Sensor>> =>
  client({ method: 'delete', url: `/sensors/${id}`, ...idempotent(key) }, sensorSchema);
