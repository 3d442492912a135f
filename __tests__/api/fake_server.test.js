import {describeContract} from '../../test/contract';
import {createTestServices} from '../../test/services';

describeContract(() => createTestServices());
