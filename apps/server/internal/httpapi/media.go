package httpapi

import "github.com/gin-gonic/gin"

func (h *handler) registerMediaRoutes(_ gin.IRoutes) {} // TODO
