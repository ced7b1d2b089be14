package httpapi

import "github.com/gin-gonic/gin"

func (h *handler) registerShareRoutes(_ gin.IRoutes) {} // TODO
