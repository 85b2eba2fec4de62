-- Creates the development role and database of dev/server.env. Run it once as a superuser.
-- CREATEDB lets the tests and the benchmark create their temporary databases.
CREATE ROLE mirisem LOGIN CREATEDB PASSWORD 'mirisem';
CREATE DATABASE mirisem OWNER mirisem;
