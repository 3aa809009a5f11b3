from pritchel.cli import cli

cli(prog_name="pritchel")
