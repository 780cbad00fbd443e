import {ApiConnection} from '../../api/ApiConnection';

export const connection = new ApiConnection();
