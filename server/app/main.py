import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI, Request, status
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from app.catalog.errors import CatalogNotSeededError
from app.catalog.response_cache import ResponseCache
from app.catalog.router import router as catalog_router
from app.config import load_settings
from app.database import create_snapshot_sessionmaker, open_engine
from app.health import router as health_router

logger = logging.getLogger("uvicorn.error")


@asynccontextmanager
async def manage_lifespan(_: FastAPI) -> AsyncIterator[dict[str, object]]:
    # Every access log line holds a client's address. Disabling the logger here keeps it off
    # whatever options Uvicorn was started with.
    logging.getLogger("uvicorn.access").disabled = True

    with open_engine(load_settings().database_url) as engine:
        yield {"response_cache": ResponseCache(create_snapshot_sessionmaker(engine))}


app = FastAPI(
    title="Kumiki catalog API",
    version="1.1.0",
    lifespan=manage_lifespan,
    responses={status.HTTP_503_SERVICE_UNAVAILABLE: {"description": "The catalog is unavailable."}},
)
# The catalog is public and no request carries credentials, so any origin may read it.
app.add_middleware(CORSMiddleware, allow_origins=["*"])
app.include_router(catalog_router)
app.include_router(health_router)


@app.exception_handler(CatalogNotSeededError)
@app.exception_handler(DBAPIError)
@app.exception_handler(PoolTimeoutError)
async def handle_unavailable_catalog(_: Request, error: Exception) -> JSONResponse:
    logger.error("Catalog unavailable: %s", error)
    return JSONResponse(
        {"detail": "The catalog is temporarily unavailable."},
        status_code=status.HTTP_503_SERVICE_UNAVAILABLE,
        headers={"Cache-Control": "no-store", "Retry-After": "30"},
    )
