from flask import Flask, current_app

from medivi.context import Runtime


def get_runtime(app: Flask = current_app) -> Runtime:
    runtime: Runtime = app.extensions["runtime"]
    return runtime
